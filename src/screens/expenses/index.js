import ExpenseFormScreen from './ExpenseFormScreen';
import ExpenseListScreen from './ExpenseListScreen';

export default {Expenses: ExpenseListScreen, ExpenseForm: ExpenseFormScreen};
