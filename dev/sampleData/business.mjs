// The rows of a made-up business that exist before its first order.
import { randomUUID } from 'node:crypto';
import { BRANCH_NAMES, CUSTOMER_NOTES, PRICE_LIST } from './catalogue.mjs';

function madeUpTeam(random, branchCount) {
  const roles = ['manager', 'staff', 'staff', 'staff'];
  return [
    { role: 'owner', branches: [] },
    ...BRANCH_NAMES.slice(0, branchCount).flatMap((_, branch) =>
      roles.map((role) => ({ role, branches: [branch] })),
    ),
  ].map((person) => ({ ...person, name: random.personName() }));
}

function madeUpCustomer(random, branch) {
  // 555-0100 to 555-0199 is reserved for fiction in every area code.
  const phone = `+1${random.int(201, 989)}5550${random.int(100, 199)}`;
  return {
    branch_ids: [branch.id],
    name: random.personName(),
    phone,
    addresses: [random.address()],
    notes: random.chance(0.2) ? random.pick(CUSTOMER_NOTES) : null,
  };
}

export function generateBusiness(random, plan) {
  const { name, timezone, branchCount, customerCount } = plan;
  const { team = madeUpTeam(random, branchCount) } = plan;
  const business = { id: randomUUID(), name, currency: 'USD', country: 'US', timezone };
  const owned = (row) => ({ id: randomUUID(), business_id: business.id, ...row });

  const branches = BRANCH_NAMES.slice(0, branchCount).map((branchName, index) =>
    owned({
      name: branchName,
      prefix: `B${index + 1}`,
      address: `${random.int(2, 90)} ${branchName}`,
      hours: 'Every day 07:00–21:00',
    }),
  );
  const users = team.map((person) =>
    owned({
      auth_subject: randomUUID(),
      name: person.name,
      email: person.email ?? `${randomUUID()}@hamperline.test`,
      role: person.role,
      branch_ids: person.branches.map((index) => branches[index].id),
      active: person.active ?? true,
    }),
  );
  const services = (branchCount > 0 ? PRICE_LIST : []).map((service) =>
    owned({ name: service.name, unit: service.unit, price: service.price }),
  );
  const customers = Array.from({ length: customerCount }, (_, index) =>
    owned(madeUpCustomer(random, branches[index % branchCount])),
  );
  return { business, branches, users, services, customers };
}
