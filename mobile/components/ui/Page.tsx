import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation/goBack';
import { palette, space } from '../../lib/theme';
import { Heading } from './Heading';
import { RoundButton } from './RoundButton';

interface FrameProps {
  title: string;
  /** A tab has a large title and no way back, and the tab bar clears the home bar for it. */
  tab?: boolean;
  onBack?: () => void;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard: the place for the main button. */
  footer?: ReactNode;
}

/** A screen's title, safe areas and footer, around content that lays itself out. */
export function PageFrame({
  title,
  tab,
  onBack = goBack,
  action,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, { paddingTop: insets.top + (tab ? space.md : space.sm) }]}>
        {!tab && <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />}
        <Heading level={1} variant={tab ? 'display' : 'title'} numberOfLines={2} style={styles.fill}>
          {title}
        </Heading>
        {action}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer ? <PageFooter>{footer}</PageFooter> : <View style={{ height: tab ? 0 : insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

export function PageFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, 12) }]}>{children}</View>;
}

/** A screen whose content scrolls. */
export function Page({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <PageFrame {...frame}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

/** A screen that is one list, however long. */
export function ListPage<Item>({
  title,
  tab,
  onBack,
  action,
  footer,
  ...list
}: FrameProps & FlatListProps<Item>): ReactElement {
  return (
    <PageFrame {...{ title, tab, onBack, action, footer }}>
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...list}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.canvas },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
    backgroundColor: palette.surface,
  },
});
