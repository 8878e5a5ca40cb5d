export { EditAppointmentScreen as default } from '../../../src/features/calendar/AppointmentForm.tsx';
