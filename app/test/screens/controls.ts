import { fireEvent, screen } from '@testing-library/react-native';
import { happen } from '../support';

export const button = (name) => screen.getByRole('button', { name });
export const tap = (name, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name })));
export const type = (label, text) => happen(() => fireEvent.changeText(screen.getByLabelText(label), text));
