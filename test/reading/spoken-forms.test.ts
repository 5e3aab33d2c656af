import { describe, expect, test } from "vitest";
import { read } from "./reader";

const AMERICAN = {
  numbers: `
    In 1997 we sold 2,450 mugs at $8.75. | In nineteen ninety-seven we sold two thousand four hundred fifty mugs at eight dollars and seventy-five cents.
    -7 | minus seven
    0.05 and .5 | zero point zero five and point five
    the 22nd and 101st | the twenty-second and one hundred first
    5-10 people | five to ten people
    2 3/4 or 1½ or ⅓ | two and three quarters or one and a half or one third
    It scored 9/10. | It scored nine out of ten.
    a 60/40 split | a sixty-forty split
    agent 007 | agent zero zero seven
    1.5m users and 20k likes | one point five million users and twenty thousand likes
    9 - 2 * 3 = 3 | nine minus two times three equals three
    B12 and MP3 in 1080p | B twelve and M P three in ten eighty P
    version 2.10.3 or v1.2 | version two point ten point three or version one point two`,
  years: `
    from 1905 to 2008 | from nineteen oh five to two thousand eight
    We sold 1997 mugs. | We sold one thousand nine hundred ninety-seven mugs.
    the 1980s and '90s | the nineteen eighties and nineties
    1914–18 | nineteen fourteen to eighteen
    44 B.C. | forty-four B C.`,
  dates: `
    03/04/2025 | March fourth, twenty twenty-five
    25/12/2025 | the twenty-fifth of December, twenty twenty-five
    2026-01-09 | January ninth, twenty twenty-six
    Wed, Sept. 3rd | Wednesday, September third
    expires 04/28 | expires April twenty twenty-eight
    Nov 28 - Dec 2 | November twenty-eighth to December second
    due 6/5, 3/4 of it | due June fifth, three quarters of it
    They march 20 miles in the Sun. | They march twenty miles in the Sun.`,
  times: `
    at 7:05 or 8:00 | at seven oh five or eight o'clock
    9-11am EST | nine to eleven A M E S T
    Come at 6 p.m. We eat at 7 p.m. sharp. | Come at six P M. We eat at seven P M sharp.
    a 3:1 mix | a three to one mix`,
  money: `
    $1, $0.01 and £3.20 | one dollar, one cent and three pounds and twenty pence
    $2.5M or €3bn | two point five million dollars or three billion euros
    $5-10 or $20/mo | five to ten dollars or twenty dollars per month
    a $20 bill | a twenty dollar bill
    the $2m deal, and the $5 you owe | the two million dollar deal, and the five dollars you owe
    €4,50 or 30 EUR or 99¢ | four euros and fifty cents or thirty euros or ninety-nine cents`,
  measures: `
    The crate weighs 12.5 kg. | The crate weighs twelve point five kilograms.
    1 ft by 3 ft. Then stop. | one foot by three feet. Then stop.
    a 5 kg bag at 60 km/h | a five kilogram bag at sixty kilometers per hour
    -3°C and 45% | minus three degrees Celsius and forty-five percent
    2 tsp. salt, 40 m², 5 µg | two teaspoons salt, forty square meters, five micrograms
    a 27" screen, 5'9" tall | a twenty-seven inch screen, five foot nine tall
    1 in 4 has 5G. | one in four has five G.
    Wait 30s. | Wait thirty seconds.
    1h 10m in two B-29s | one hour ten minutes in two B-twenty-nines`,
  "phone numbers and addresses": `
    (212) 555-0147 | two one two, five five five, zero one four seven
    +44 20 7946 0018 | plus four four, two zero, seven nine four six, zero zero one eight
    PIN 2048 | PIN two zero four eight
    Ask Prof. Oak at example.org today. | Ask Professor Oak at example dot org today.
    jo_3@example.co.uk | jo underscore three at example dot co dot U K
    https://example.com/a-b | H T T P S colon slash slash example dot com slash A dash B
    all done.see you | all done. see you
    1428 N. Elm St., Apt. 4, Salem, OR 97301 | fourteen twenty-eight North Elm Street, Apartment four, Salem, Oregon nine seven three zero one`,
  "names and abbreviations": `
    Dr. Lee of Oak Dr. went to St. Paul. | Doctor Lee of Oak Drive went to Saint Paul.
    Henry VIII and World War II | Henry the eighth and World War two
    Tell Mary I saw Malcolm X in size XL. | Tell Mary I saw Malcolm X in size X L.
    tea, jam, etc. Then go. | tea, jam, et cetera. Then go.
    cats vs. dogs, e.g. Rex | cats versus dogs, for example Rex
    PLEASE RETURN the USB cable. | PLEASE RETURN the U S B cable.
    IT IS UP TO US. | IT IS UP TO US.
    The US and NATO hired two CEOs. | The U S and NATO hired two C E Os.
    the U.S.A. and AT&T | the U S A and A T and T
    It took 20 ms. Ms. Bell saw no MSG. | It took twenty milliseconds. Miz Bell saw no M S G.
    Ask Qxz. | Ask Q X Z.`,
  symbols: `
    $ | dollar
    C++ & C# | C plus plus and C sharp
    #1 is #winning | number one is hashtag winning
    yes/no, ~5, 2πr | yes slash no, about five, two pi R`,
};

const BRITISH = `
  03/04/2025 | the third of April, twenty twenty-five
  2025-04-03 | the third of April, twenty twenty-five
  May 5 | May the fifth
  105 in 2003 | one hundred and five in two thousand and three`;

const rows = (lines: string) =>
  lines
    .trim()
    .split("\n")
    .map((line) => line.trim().split(" | "));

describe.each(Object.entries(AMERICAN))("%s", (_, lines) => {
  test.each(rows(lines))("%s", async (written, spoken) => {
    expect((await read(written)).words).toBe(spoken);
  });
});

test.each(rows(BRITISH))("a British voice reads %s", async (written, spoken) => {
  expect((await read(written, "gb")).words).toBe(spoken);
});
