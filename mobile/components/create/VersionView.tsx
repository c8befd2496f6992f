import type { VersionDetail } from '@sentier/core/api/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corner } from '../../lib/theme';
import { RouteFacts } from '../detail/RouteFacts';
import { RouteFigures } from '../detail/RouteFigures';
import { RouteMap } from '../map/RouteMap';
import { RouteTags } from '../route/RouteTags';
import { Callout } from '../ui/Callout';
import { Heading } from '../ui/Heading';
import { isEdit, RejectReason, StatusTags } from './VersionCard';

/** All of one version of a route, for its author or a moderator. */
export function VersionView({ version }: { version: VersionDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading variant="title">{version.title}</Heading>
      <RouteTags route={version}>
        <StatusTags version={version} />
      </RouteTags>
      {version.rejectReason && <RejectReason reason={version.rejectReason} />}
      {version.liveStatus === 'hidden' ? (
        <Callout intent="warning" text={t('create.version.hidden')} />
      ) : (
        isEdit(version) && <Callout text={t('create.version.stillPublished')} />
      )}
      {/* By the version's ID, because a pack downloaded for the route may not cover its edit. */}
      <RouteMap route={{ ...version, id: version.versionId }} style={styles.map} />
      <RouteFigures route={version} />
      <RouteFacts route={version} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: corner.card },
});
