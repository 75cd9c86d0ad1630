import SalaryFormScreen from './SalaryFormScreen';

export default {SalaryForm: SalaryFormScreen};
