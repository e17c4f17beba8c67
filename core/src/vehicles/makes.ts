import { foldText } from '../search/fold';

const MAKES =
  `Alfa Romeo, Aston Martin, Audi, Bentley, BMW, BYD, Cadillac, Chevrolet, Citroën, Cupra, Dacia, Dodge,
  Ferrari, Fiat, Ford, Honda, Hyundai, Jaguar, Jeep, Kia, Lamborghini, Land Rover, Lexus, Maserati, Mazda, McLaren,
  Mercedes-Benz, MG, Mini, Mitsubishi, Nissan, Opel, Peugeot, Polestar, Porsche, Renault, Rolls-Royce, Seat, Škoda,
  Subaru, Suzuki, Tesla, Toyota, Vauxhall, Volkswagen, Volvo`.split(/,\s+/);

/** Well-known makes that begin with what was typed. */
export function suggestMakes(typed: string): string[] {
  const start = foldText(typed);
  if (start === '' || MAKES.includes(typed)) return [];
  return MAKES.filter((make) => foldText(make).startsWith(start)).slice(0, 4);
}
