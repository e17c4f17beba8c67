import { NO_ACCOUNT } from '@studio/core/auth/api';
import { STATION_BUSY } from '@studio/core/bookings/api';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { App } from './App';
import { OWNER } from './src/api/testing/furnish';
import { createStandIn, type StandIn } from './src/api/testing/standIn';
import { signOut } from './src/redux/session/actions';
import { store } from './src/redux/store';

jest.mock('./src/infrastructure/fixedServer', () => ({ FIXED_SERVER: 'https://studio.example' }));

// A fake clock fixes the date, makes waits independent of the machine's speed, and leaves no timer behind.
jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00+01:00') });
const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

const press = async (text: string | RegExp) => user.press((await screen.findAllByText(text)).at(-1)!);
const pressLabelled = async (label: string) => user.press(await screen.findByLabelText(label));
const fill = async (label: string, text: string) => user.paste(await screen.findByLabelText(label), text);

async function signIn(email = OWNER.email) {
  await fill('Email', email);
  await fill('Password', OWNER.password);
  await press('Sign in');
}

async function addCar(plate: string, name: string) {
  await press('Choose a car');
  await press('Add a new customer');
  await fill('Plate', plate);
  await fill('Customer name', name);
  await press('Add customer and vehicle');
  await screen.findByText(name);
}

let standIn: StandIn;

beforeEach(() => {
  standIn = createStandIn();
  axios.defaults.adapter = standIn.adapter;
  render(<App />);
});

afterEach(() => act(() => store.dispatch(signOut())));

test('an email without an account is refused', async () => {
  await signIn('nobody@example.com');
  await screen.findByText('Wrong email or password');
  expect(screen.getByText(NO_ACCOUNT)).toBeOnTheScreen();
});

test('a new customer’s car is booked, and an overlap is moved to the next free slot', async () => {
  await signIn();
  await screen.findByText('No bookings today');

  await pressLabelled('Book Wash 1 at 10:00');
  await addCar('kr 7h219', 'Łukasz Wójcik');
  await press(/^Premium wash/);
  await press('Save booking');
  await screen.findByLabelText(/^10:00.11:30, KR7H219, Łukasz Wójcik, Pending, Wash 1$/);

  await pressLabelled('Book Wash 1 at 09:00');
  await addCar('WA12345', 'Anna Nowak');
  await press(/^Premium wash/);
  await press('Save booking');
  await screen.findByText(STATION_BUSY);
  expect(standIn.records.all('bookings')).toHaveLength(1);
  await press('Next free: 11:30');
  await press('Save booking');
  await screen.findByLabelText(/^11:30.13:00, WA12345, Anna Nowak, Pending, Wash 1$/);

  expect(standIn.records.all('bookings')).toMatchObject([
    { plate: 'KR7H219', start: '2027-03-10T09:00:00.000Z' },
    { plate: 'WA12345', start: '2027-03-10T10:30:00.000Z' },
  ]);
});

test('New booking opens the form, which names what is missing', async () => {
  await signIn();
  await pressLabelled('New booking');
  await press('Save booking');
  await screen.findAllByText('Choose at least one service');
  expect(standIn.records.all('bookings')).toEqual([]);
});

test('a deactivated user is signed out', async () => {
  await signIn();
  await screen.findByText('No bookings today');
  const { records } = standIn;
  records.put('users', { ...records.all('users')[0]!, active: false });
  await screen.findByText('Account disabled');
});
