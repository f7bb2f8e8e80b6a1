import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { read } from '../../../utils/maths/entries/testing/read';
import { measure, openGraph, press, setupFor, storedEquations, wait } from '../testing/openGraph';

jest.mock('../saving/photoLibrary', () => ({}));

const field = () => screen.getByLabelText('Equation');

async function editEquation() {
  fireEvent.press(screen.getByTestId('graph-equation'));
  await measure();
}

test('Android’s back closes the editor and not the page, changes nothing, and keeps the text', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openGraph('linear', setupFor(read('y=2x+1')));
  await editEquation();
  await press('5');
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  await measure();
  expect([screen.queryByLabelText('Equation'), storedEquations('linear')]).toEqual([null, ['y = 2x + 1']]);

  await editEquation();
  await press('Bring back y=2x+15');
  await press('OK');
  await wait();
  expect(storedEquations('linear')).toEqual(['y = 2x + 15']);
});

test('A keystroke renders no key again', async () => {
  await openGraph('linear', setupFor(read('y=2x+1')));
  await editEquation();
  const seven = () => screen.UNSAFE_getByProps({ name: '7' }).props;
  const before = seven();
  await press('5');
  expect(field().props.value).toBe('y=2x+15');
  expect(seven()).toBe(before);
});

test('The working stays while a slider leaves the solution, so that no row moves', async () => {
  await openGraph('linear', setupFor(read('y=kx+b;(0,1);(1,3)')));
  await press('Solve…');
  await press(/^Increase/);
  await wait();
  expect(storedEquations('linear')).toEqual(['y = 2.1x + 1']);
  expect(screen.getByLabelText('So the equation is y = 2x + 1.')).toBeTruthy();
});
