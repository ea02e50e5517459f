export { listCustomerHistory } from './history';
export { getCustomer, listCustomers } from './read';
export { assignCustomer, cancelCustomer, createCustomer, updateCustomer } from './write';
