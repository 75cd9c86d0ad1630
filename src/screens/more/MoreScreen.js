import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, Screen, ScreenHeader, ScrollBody} from '~components';
import useBooks from '~hooks/useBooks';
import useSession from '~hooks/useSession';
import {DESTINATION_ICONS} from '~routes/destinations';
import SyncButton from '~screens/sync/SyncButton';

const ROUTE_GROUPS = [
  ['Invoices', 'Cheques'],
  ['Vehicles', 'Fuel', 'Drivers', 'Suppliers', 'Expenses'],
  ['Reports', 'Assistant'],
  ['Members', 'Settings'],
];

const MoreScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {hasPermission} = useSession();
  const business = useBooks().get('business');
  const isAllowed = route =>
    route !== 'Members' || hasPermission('manageMembers');

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.More')}
        subtitle={business.name}
        actions={<SyncButton />}
      />
      <ScrollBody>
        {ROUTE_GROUPS.map(routes => (
          <RowGroup key={routes[0]}>
            {routes.filter(isAllowed).map(route => (
              <ListRow
                key={route}
                hasChevron
                icon={DESTINATION_ICONS[route]}
                title={t(`navigation.${route}`)}
                subtitle={t(`home.destinationHints.${route}`)}
                aria-label={t(`navigation.${route}`)}
                accessibilityHint={t(`home.destinationHints.${route}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default MoreScreen;
