import type { Account } from '@sentier/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { IconBubble } from '../ui/Icon';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';

export function IdentityCard({ user }: { user: Account }): ReactElement {
  const { t } = useTranslation();
  const isModerator = user.role === 'moderator';
  return (
    <Card style={styles.card}>
      <IconBubble name="person" size={56} />
      <View style={styles.words}>
        <Heading>{user.displayName}</Heading>
        <AppText variant="small" tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
        {(isModerator || user.isProfessional) && (
          <Wrap>
            {isModerator && (
              <Tag icon="shield-checkmark-outline" intent="info" label={t('account.moderator')} />
            )}
            {user.isProfessional && (
              <Tag icon="ribbon-outline" intent="info" label={t('route.professional')} />
            )}
          </Wrap>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
