// Everybody and every car in the sample studio is invented.
const FIRST =
  'Anna Łukasz Ewa Omar Mia Piotr Lena Marta Jan Zofia Tomasz Ines Wojciech Olga Marek Nina Sean Julia Adam'.split(
    ' ',
  );
const LAST =
  'Nowak Wójcik Haddad Keller Mazur Baran Król Lis Kaczmarek Sikora Duda Żak Pawlak Szewczyk Marin Bąk Wróbel'.split(
    ' ',
  );
const CARS = [
  'Audi Q5',
  'Škoda Octavia',
  'BMW X3',
  'Toyota Corolla',
  'Volvo XC60',
  'Porsche 911',
  'Kia Sportage',
  'Ford Focus',
  'Mazda CX-5',
];
const COLOURS = ['Black', 'White', 'Grey', 'Blue', 'Red'];
const REGIONS = ['KR', 'WX', 'PO', 'GD', 'DW', 'LU', 'WE'];

export const cycle = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

export function inventCustomer(index: number): { name: string; phone: string; email: string } {
  return {
    name: `${cycle(FIRST, index)} ${cycle(LAST, index)}`,
    phone: `+48${500_100_000 + index * 7919}`,
    email: `customer${index}@example.com`,
  };
}

export function inventVehicle(index: number): {
  plate: string;
  make: string;
  model: string;
  year: number;
  colour: string;
} {
  const [make = '', model = ''] = cycle(CARS, index).split(' ');
  const plate = `${cycle(REGIONS, index)}${1000 + ((index * 613) % 9000)}${cycle([...'ACEKMPT'], index >> 1)}`;
  return { plate, make, model, year: 2014 + (index % 12), colour: cycle(COLOURS, index) };
}
