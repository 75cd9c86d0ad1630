import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  EmptyView,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeading,
} from '~components';
import ServerListState from '~components/access/ServerListState';
import useBooks from '~hooks/useBooks';
import {useMembers} from '~hooks/useMembers';
import InviteCard from './InviteCard';
import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';

const MemberLists = ({members, invites}) => {
  const {t} = useTranslation();
  const hasOnlyOwner = members.length === 1 && invites.length === 0;
  const owners = members.filter(({role}) => role === 'owner');
  const staff = members.filter(({role}) => role !== 'owner').reverse();
  return (
    <>
      <RowGroup>
        {[...owners, ...staff].map(member => (
          <MemberRow key={member.uid} member={member} />
        ))}
      </RowGroup>
      {invites.length > 0 && <SectionHeading title={t('members.invites')} />}
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {hasOnlyOwner && (
        <EmptyView
          icon={UserRoundPlus}
          title={t('members.emptyTitle')}
          message={t('members.emptyMessage')}
        />
      )}
      <Notice tone="neutral" message={t('members.staffRights')} />
    </>
  );
};

const MembersScreen = () => {
  const {t} = useTranslation();
  const business = useBooks().get('business');
  const members = useMembers();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('navigation.Members')} subtitle={business.name} />
      <ScrollBody>
        {members.isOnline && members.items ? (
          <MemberLists members={members.items} invites={members.invites} />
        ) : (
          <ServerListState list={members} />
        )}
      </ScrollBody>
      {members.isOnline && (
        <BottomBar>
          <Button
            icon={UserRoundPlus}
            label={t('members.invite')}
            onPress={() => setIsInviting(true)}
          />
        </BottomBar>
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

export default MembersScreen;
