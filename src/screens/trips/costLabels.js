/** Says who paid a cost line, or why nobody has. */
export function getPayerLabel({kind, paidBy, fuelEntryId}, t) {
  if (fuelEntryId) {
    return t('trips.payers.fuelEntry');
  }
  if (kind === 'driverPay') {
    return t('trips.payers.driverAccount');
  }
  return t(`trips.payers.${paidBy ?? 'none'}`);
}
