import { Faker, base, en, es, fr } from '@faker-js/faker';

/** Seeded choices. Ids are not seeded, so one seed can be loaded twice into one database. */
export function createRandom(seed) {
  const [faker, ...abroad] = [en, es, fr].map(
    (locale) => new Faker({ locale: [locale, en, base], seed }),
  );
  const chance = (probability) => faker.datatype.boolean(probability);
  const pick = (choices) => faker.helpers.arrayElement(choices);

  return {
    chance,
    pick,
    some: (choices, min, max) => faker.helpers.arrayElements(choices, { min, max }),
    int: (min, max) => faker.number.int({ min, max }),
    float: (min, max) => faker.number.float({ min, max }),
    address: () => faker.location.streetAddress(chance(0.3)),
    personName() {
      const { person } = chance(0.7) ? faker : pick(abroad);
      return `${person.firstName()} ${person.lastName()}`;
    },
  };
}
