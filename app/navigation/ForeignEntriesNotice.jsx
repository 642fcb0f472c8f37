import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { countForeignEntries, getAccountId } from '../../store/accountSelectors.js';
import { useEngine, useHistory, useSession } from '../appContext.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { TabBarNotice } from './TabBarNotice.jsx';

/**
 * Asks before another account's entries are added to the current one. It derives from saved state,
 * so it is shown until answered, even if the app is killed during the sign-in.
 */
export function ForeignEntriesNotice() {
  const { t } = useTranslation();
  const { sync } = useEngine();
  const accountId = useSession(getAccountId);
  const hasDeclined = useSession((session) => session.hasDeclinedForeignEntries);
  const declineEntries = useSession((session) => session.declineForeignEntries);
  const entryCount = useHistory(({ entries }) => countForeignEntries(entries, accountId));
  const { runAction, isBusy, errorMessage } = useAsyncAction(sync.adoptForeignEntries);
  if (entryCount === 0 || hasDeclined) return null;

  return (
    <TabBarNotice
      icon="users"
      title={t('account.adoptTitle')}
      message={errorMessage ?? t('account.adoptMessage', { count: entryCount })}
    >
      <Button
        isCompact
        variant="raised"
        className="grow"
        label={t('account.keepLocal')}
        disabled={isBusy}
        onPress={declineEntries}
      />
      <Button
        isCompact
        className="grow"
        label={t('account.adopt')}
        isBusy={isBusy}
        onPress={runAction}
      />
    </TabBarNotice>
  );
}
