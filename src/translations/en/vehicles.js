export default {
  new: 'New vehicle',
  edit: 'Edit vehicle',
  add: 'Add a vehicle',
  save: 'Save vehicle',
  saved: 'Vehicle saved',
  deleteTitle: 'Delete this vehicle?',
  emptyTitle: 'No vehicles yet',
  emptyMessage:
    'Add a lorry to log its trips and fuel, and to see what it earns.',
  documents: 'Documents',
  startOdometerHint: 'No fuel entry can have a lower reading.',
  types: {
    articulated: 'Articulated lorry',
    tractor: 'Tractor unit',
    lorry: 'Lorry',
    eightWheeler: 'Eight-wheeler',
    van: 'Van',
  },
};
