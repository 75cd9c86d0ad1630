export default {
  roles: {owner: 'Owner', staff: 'Staff'},
  you: 'you',
  joinedOn: 'joined {{date}}',
  emptyTitle: 'Share the work with your office',
  emptyMessage:
    'Invite someone by e-mail. They see the same books on their own phone.',
  staffRights:
    "Staff see the books and enter trips, fuel, invoices and collections. They can't void invoices, manage members or change the business's settings.",
  invite: 'Invite a member',
  inviteMessage:
    "We'll e-mail them a code that works for {{days}} days. They sign up with this address and enter it.",
  sendInvite: 'Send invite',
  inviteSent: 'Invite sent',
  invites: 'Pending invites',
  inviteStatuses: {
    pending: 'The code works until {{date}}',
    expired: 'The code no longer works',
  },
  resend: 'Resend',
  withdraw: 'Withdraw',
  withdrawn: 'Invite withdrawn',
  notWithdrawn: 'Invite not withdrawn',
  remove: 'Remove',
  removeLabel: 'Remove {{email}}',
  removeTitle: 'Remove this member?',
  removeMessage:
    "{{email}} loses access at once. What they entered stays in the books; anything their phone hasn't sent yet won't arrive.",
  removed: 'Member removed',
  notRemoved: 'Member not removed',
  ownerOnly: 'Owner only',
  askOwner: 'Ask the owner if something here needs to change.',
};
