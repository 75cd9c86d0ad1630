// The roles that hold each restricted permission. Every member may do anything not listed.
import {DomainError} from './errors.js';

const ROLES_BY_PERMISSION = {
  voidInvoice: ['owner'],
  manageMembers: ['owner'],
  editBusiness: ['owner'],
  deleteBusiness: ['owner'],
  viewChangeLog: ['owner'],
};

export const hasPermission = (role, permission) =>
  ROLES_BY_PERMISSION[permission].includes(role);

export function assertPermission(role, permission) {
  if (!hasPermission(role, permission)) {
    throw new DomainError('forbidden');
  }
}
