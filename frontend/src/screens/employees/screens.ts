import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { EditEmployeeScreen, NewEmployeeScreen } from './EmployeeFormScreens';
import { EmployeeScreen } from './EmployeeScreen';
import { EmployeesScreen } from './EmployeesScreen';

export type EmployeeParams = {
  Employees: { teamId?: string; siteId?: string; scheduleId?: string; establishmentId?: string } | undefined;
  NewEmployee: undefined;
  Employee: { id: string };
  EditEmployee: { id: string };
};

export const employeeScreens: Screens<EmployeeParams> = {
  Employees: {
    path: 'employees',
    title: 'employees:title',
    component: EmployeesScreen,
    access: HR,
    drawer: { group: 'people', order: 10, icon: 'account-group-outline' },
  },
  NewEmployee: {
    path: 'employees/new',
    title: 'employees:add',
    component: NewEmployeeScreen,
    access: HR,
    parent: 'Employees',
  },
  Employee: {
    path: 'employees/:id',
    title: 'employees:one',
    component: EmployeeScreen,
    access: HR,
    parent: 'Employees',
  },
  EditEmployee: {
    path: 'employees/:id/edit',
    title: 'employees:editTitle',
    component: EditEmployeeScreen,
    access: HR,
    parent: 'Employees',
  },
};
