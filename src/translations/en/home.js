export default {
  netThisMonth: 'Net this month',
  receivables: 'Receivables',
  payables: 'Payables',
  cashBalance: 'Cash balance',
  actions: {
    trips: 'New trip',
    fuel: 'Fuel',
    collections: 'Collection',
    expenses: 'Expense',
  },
  firstSteps: 'Get started',
  steps: {
    vehicles: 'Add your first vehicle',
    drivers: 'Add a driver',
    customers: 'Add a customer',
    trips: 'Save your first trip',
  },
  stepsDone: {
    vehicles: 'Vehicle added',
    drivers: 'Driver added',
    customers: 'Customer added',
  },
};
