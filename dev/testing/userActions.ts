import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the control with this role and accessible name, and presses it. */
export async function press(name: Name, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: string): Promise<void> {
  await press(name, 'tab');
}

/** Replaces the text of the field with this label, and leaves the field. */
export async function fillField(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

export async function searchFor(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}
