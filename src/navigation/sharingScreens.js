import InviteAcceptScreen from '../screens/InviteAcceptScreen';

export const SHEETS = { InviteAccept: InviteAcceptScreen };
