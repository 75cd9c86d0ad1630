import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import useSession from '~hooks/useSession';
import {EmptyView} from '../EmptyView';
import {Screen} from '../Screen';
import ScreenHeader from '../ScreenHeader';

/** Wraps a screen so that a role without `permission` gets an explanation in its place. */
export function withPermission(permission, RestrictedScreen) {
  return function PermissionGate(props) {
    const {t} = useTranslation();
    const {hasPermission} = useSession();
    return hasPermission(permission) ? (
      <RestrictedScreen {...props} />
    ) : (
      <Screen>
        <ScreenHeader title={t('members.ownerOnly')} />
        <EmptyView
          icon={Lock}
          tone="neutral"
          title={t('errors.forbidden')}
          message={t('members.askOwner')}
        />
      </Screen>
    );
  };
}
