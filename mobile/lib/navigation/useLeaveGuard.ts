import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { i18n } from '../i18n';
import { confirmLoss } from '../prompts/ask';

/** While `hasUnsaved`, any way of going back asks first. */
export function useLeaveGuard(hasUnsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const leaves = await confirmLoss({
      title: i18n.t('common.leave.title'),
      hint: i18n.t('common.leave.hint'),
      label: i18n.t('common.leave.confirm'),
      dismissLabel: i18n.t('common.leave.stay'),
    });
    if (leaves) navigation.dispatch(data.action);
  });
}
