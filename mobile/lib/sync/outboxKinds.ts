// Each of these declares a kind of write as it loads.
import '../activities/upload';
import '../favorites/changes';
import '../reviews/publish';
