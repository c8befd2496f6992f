export { DownloadList as default } from '../components/downloads/DownloadList';
