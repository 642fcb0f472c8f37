import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Panel } from '../../../components/Panel.jsx';
import { useFormatters, useSession } from '../../appContext.js';
import { DeletionDialog } from '../../sheets/account/DeletionDialog.jsx';
import { SignOutDialog } from '../../sheets/account/SignOutDialog.jsx';
import { useHasAccount } from '../../sheets/account/useHasAccount.js';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAddress } = useFormatters();
  const hasAccount = useHasAccount();
  const email = useSession((session) => session.user?.email);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const accountNote = email ? formatAddress(email) : t('account.signedInNote');

  return (
    <Panel className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <View className="size-14 items-center justify-center rounded-full border-2 border-accent bg-tint">
          <Icon name={hasAccount ? 'user-check' : 'user'} tone="accent" />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">
            {hasAccount ? t('account.signedIn') : t('account.guest')}
          </AppText>
          <AppText variant="secondary" tone="soft">
            {hasAccount ? accountNote : t('account.guestNote')}
          </AppText>
        </View>
      </View>
      {hasAccount ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="tinted"
            className="grow"
            label={t('account.signOut')}
            onPress={() => setOpenDialog('signOut')}
          />
          <Button
            isCompact
            variant="dangerTinted"
            className="grow"
            label={t('account.delete')}
            onPress={() => setOpenDialog('deletion')}
          />
        </View>
      ) : (
        <Button label={t('account.open')} onPress={() => navigation.navigate('Account')} />
      )}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeletionDialog userKind="account" onClose={closeDialog} />}
    </Panel>
  );
}
