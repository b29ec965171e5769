import type { ParameterlessRouteName } from './routes';

/** A link only opens a screen. It carries no parameters and starts nothing. */
export const DEEP_LINKS = {
  Sos: 'backbearing://sos',
  GetHelp: 'backbearing://get-help',
  CheckIn: 'backbearing://check-in',
  MedicalId: 'backbearing://medical-id',
  Position: 'backbearing://position',
  Map: 'backbearing://map',
  Odometer: 'backbearing://odometer',
  Barometer: 'backbearing://barometer',
  FirstAid: 'backbearing://first-aid',
  CprMetronome: 'backbearing://cpr',
} satisfies Partial<Record<ParameterlessRouteName, string>>;

type LinkedRouteName = keyof typeof DEEP_LINKS;

export function resolveDeepLink(url: string): LinkedRouteName | null {
  const baseUrl = url.toLowerCase().replace(/\/?([?#].*)?$/, '');
  const routes = Object.keys(DEEP_LINKS) as LinkedRouteName[];
  return routes.find((route) => DEEP_LINKS[route] === baseUrl) ?? null;
}
