import {withPermission} from '~components/access/withPermission';
import MembersScreen from './MembersScreen';

export default {Members: withPermission('manageMembers', MembersScreen)};
