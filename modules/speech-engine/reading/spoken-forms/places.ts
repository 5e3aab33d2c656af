import { startsSentence } from "@shared/text/sentences";
import { spell } from "../letters";
import { capitalised } from "../lexicon";
import { digits, inPairs, START } from "./number-words";
import { anyOf, pattern, phrase, type Rule, table } from "./rule";

const STREETS = table(`St: Street; Ave Av: Avenue; Rd: Road; Dr: Drive; Blvd: Boulevard; Ln: Lane;
  Ct: Court; Pl: Place; Sq: Square; Hwy: Highway; Pkwy: Parkway; Cres: Crescent; Terr: Terrace`);
const COMPASS = table(`N: North; S: South; E: East; W: West; NE: Northeast; NW: Northwest;
  SE: Southeast; SW: Southwest`);
const STATES = table(`AL: Alabama; AK: Alaska; AZ: Arizona; AR: Arkansas; CA: California;
  CO: Colorado; CT: Connecticut; DE: Delaware; FL: Florida; GA: Georgia; HI: Hawaii; ID: Idaho;
  IL: Illinois; IN: Indiana; IA: Iowa; KS: Kansas; KY: Kentucky; LA: Louisiana; ME: Maine;
  MD: Maryland; MA: Massachusetts; MI: Michigan; MN: Minnesota; MS: Mississippi; MO: Missouri;
  MT: Montana; NE: Nebraska; NV: Nevada; NH: New Hampshire; NJ: New Jersey; NM: New Mexico;
  NY: New York; NC: North Carolina; ND: North Dakota; OH: Ohio; OK: Oklahoma; OR: Oregon;
  PA: Pennsylvania; RI: Rhode Island; SC: South Carolina; SD: South Dakota; TN: Tennessee;
  TX: Texas; UT: Utah; VT: Vermont; VA: Virginia; WA: Washington; WV: West Virginia;
  WI: Wisconsin; WY: Wyoming`);
/** After a name and a comma these are more often something else: "Ann Lee, MD", "Thanks, OK". */
const STATES_NEEDING_ZIP = /^(?:MD|OK|OR|IN|HI|ME|ID|MA|MS|PA|LA|OH)$/;

const STREET = anyOf(STREETS.keys());
const STREET_WORDS = new Set([...STREETS.keys(), ...STREETS.values(), "Way"]);
const STREET_NAME = String.raw`(?:[A-Z][a-z]+|\d{1,3}(?:st|nd|rd|th))`;

export const HOUSE_NUMBER_RULES: Rule[] = [
  [
    pattern`${START}(\d{1,4})([A-Z]?) (?:(${anyOf(COMPASS.keys())})\.? )?(?=${STREET_NAME} ((?:[A-Z][a-z]+ ?)+))`,
    ([, number, flat, compass, rest], { accent }) =>
      rest.split(" ", 3).some((word) => STREET_WORDS.has(word))
        ? `${phrase(inPairs(number, accent), spell(flat), COMPASS.get(compass))} `
        : undefined,
  ],
  [
    /(?<=[A-Z][a-z]{1,20},? )([A-Z]{2}) (\d{5})(?:-(\d{4}))?\b/g,
    ([, state, zip, extra]) =>
      `${STATES.get(state) ?? spell(state)} ${digits(zip)}${extra && ", "}${digits(extra)}`,
  ],
  [
    /\b((?:room|rm|suite|ste|apt|apartment|unit|flight(?: [A-Z]{2})?|route|highway|hwy|boeing)\.? ?#?)([1-9]\d{2,3})\b(?![,.]\d)/gi,
    ([, label, number], { accent }) => `${label.replace("#", "")} ${inPairs(number, accent)}`,
  ],
];

export const PLACE_RULES: Rule[] = [
  // "Elm St." is a street. In "Visit St. Paul" and "Ask Dr. Lee", a name follows.
  [
    pattern`(?<=\b${STREET_NAME} )(${STREET}|(?<=[a-z] )(?:st|ave)(?=\.))\b\.?(?: (NE|NW|SE|SW)\b)?`,
    ([, kind, compass], { after }) => {
      const next = /^ ([A-Z]\S*)/.exec(after)?.[1];
      const isTitle =
        /^(?:St|Dr)$/.test(kind) &&
        next &&
        !startsSentence(next) &&
        !/^(?:Apt|Suite|Unit)/.test(next);
      if (isTitle && !compass) return undefined;
      return phrase(STREETS.get(capitalised(kind)), COMPASS.get(compass));
    },
  ],
  [
    /(?<=[A-Z][a-z]{1,20}, )[A-Z]{2}(?=[.,;)]|$| [a-z])/g,
    ([state]) => (STATES_NEEDING_ZIP.test(state) ? undefined : STATES.get(state)),
  ],
];
