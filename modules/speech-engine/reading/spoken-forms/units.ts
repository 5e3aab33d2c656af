import { anyOf, table } from "./rule";

/** In any case. A unit's plural adds "s" to its first noun, unless it is given after "|". */
const UNITS = table(`
  kg kgs: kilogram; mg: milligram; mcg: microgram; lb lbs: pound; oz: ounce; fl.oz floz: fluid ounce;
  km kms: kilometer; cm: centimeter; mm: millimeter; nm: nanometer; ft: foot|feet; yd yds: yard;
  mi: mile; ml: milliliter; cl: centiliter; dl: deciliter; gal: gallon; qt: quart; tsp tsps: teaspoon;
  tbsp tbsps tbs: tablespoon; pkg: package; pcs: piece; doz: dozen|dozen; pt pts: point;
  ms: millisecond; sec secs: second; min mins: minute; hr hrs: hour; wk wks: week; mo mos: month;
  yr yrs: year; mph: mile per hour; kph kmh: kilometer per hour; mpg: mile per gallon;
  rpm: revolution per minute; bpm: beat per minute; fps: frame per second; ppm: part per million;
  kb: kilobyte; mb: megabyte; gb: gigabyte; tb: terabyte; kbps: kilobit per second;
  mbps: megabit per second; gbps: gigabit per second; px: pixel; mp: megapixel;
  hz: hertz|hertz; khz: kilohertz|kilohertz; mhz: megahertz|megahertz; ghz: gigahertz|gigahertz;
  kw: kilowatt; mw: megawatt; gw: gigawatt; kwh: kilowatt hour; mwh: megawatt hour; kv: kilovolt;
  mah: milliamp hour; db: decibel; cal: calorie; kcal: kilocalorie; kj: kilojoule; kpa: kilopascal;
  psi: pound per square inch; mmhg: millimeter of mercury; sqft: square foot|square feet;
  °c: degree Celsius|degrees Celsius; °f: degree Fahrenheit|degrees Fahrenheit; °: degree;
  °n: degree north|degrees north; °s: degree south|degrees south; °e: degree east|degrees east;
  °w: degree west|degrees west; %: percent|percent; ″: inch|inches;
  mcm: micrometer; mcs: microsecond; mcl: microliter`);

/** Only in this case: "5G" and "4K" are names. */
const CASED_UNITS = table(`
  g: gram; m: meter; l L: liter; h: hour; s: second; W: watt; V: volt; mA: milliamp;
  omega: ohm; c: cup; in: inch|inches`);

/** Only after a slash: "$5/day". */
const PER_UNITS = table(`d day: day; night: night; week: week; month: month; year: year;
  hour: hour; minute: minute; second: second; person pp: person; head: head; user: user; unit: unit;
  item: item; mile: mile; gallon: gallon; pound: pound; share: share; seat: seat`);

/** Matches in any case, so ask `unitName` whether the match is a unit. */
export const UNIT = anyOf([...UNITS.keys(), ...CASED_UNITS.keys()]);
export const PER_UNIT = `(?:${anyOf(PER_UNITS.keys())}|${UNIT})`;

export function unitName(written: string, isPlural: boolean): string | undefined {
  const entry = CASED_UNITS.get(written) ?? UNITS.get(written.toLowerCase());
  if (entry === undefined) return undefined;
  const [one, many = one.replace(/(?= per | of |$)/, "s")] = entry.split("|");
  return isPlural ? many : one;
}

export function perUnit(written: string): string {
  const name = PER_UNITS.get(written.toLowerCase()) ?? unitName(written, false) ?? written;
  return written && `per ${name}`;
}
