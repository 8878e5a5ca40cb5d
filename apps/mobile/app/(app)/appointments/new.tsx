export { AppointmentForm as default } from '../../../src/features/calendar/AppointmentForm.tsx';
