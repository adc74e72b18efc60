import {
  loginSchema,
  MAX_VEHICLES,
  newPasswordSchema,
  profileSchema,
  registrationSchema,
  RESET_CODE_LENGTH,
  resetRequestSchema,
  type SessionReply,
  type UserReply,
  type Vehicle,
  vehicleInputSchema,
} from '@bjnav/core/api';
import {
  type Endpoints,
  type FakeAccount,
  type FakeData,
  type MemberCall,
  nextId,
  nowIso,
  type PublicCall,
  refuse,
} from './endpoint';

const userReply = ({ user, link }: FakeAccount): UserReply => ({
  user: { ...user, officialLinked: link === 'linked' },
});

const accountAt = ({ accounts }: FakeData, email: string): FakeAccount | undefined =>
  accounts.find(({ user }) => user.email === email && !user.deletionRequestedAt);

function signIn(account: FakeAccount): SessionReply {
  const token = nextId();
  account.tokens.add(token);
  return { token, ...userReply(account) };
}

export const ownVehicle = ({ vehicles }: FakeAccount, id: string): Vehicle =>
  vehicles.find((vehicle) => vehicle.id === id) ?? refuse(404, 'no_such_vehicle');

export const authEndpoints: Endpoints<PublicCall> = {
  'POST /auth/register'({ data, body }) {
    const { email, password } = registrationSchema.parse(body);
    if (accountAt(data, email)) refuse(409, 'email_taken');
    const user = { uid: nextId(), email, nickname: 'Driver 1000', officialLinked: false, deletionRequestedAt: null };
    const account: FakeAccount = {
      user,
      password,
      tokens: new Set(),
      link: 'unlinked',
      vehicles: [],
      applications: [],
    };
    data.accounts.push(account);
    return signIn(account);
  },
  'POST /auth/login'({ data, body }) {
    const { email, password } = loginSchema.parse(body);
    const account = accountAt(data, email);
    return account?.password === password ? signIn(account) : refuse(401, 'wrong_credentials');
  },
  'POST /auth/reset'({ data, body }) {
    const account = accountAt(data, resetRequestSchema.parse(body).email);
    if (account) account.resetCode = nextId().slice(-RESET_CODE_LENGTH);
    return { delivery: 'outbox' };
  },
  'POST /auth/reset/confirm'({ data, body }) {
    const { code, password } = newPasswordSchema.parse(body);
    const account = data.accounts.find(({ resetCode }) => resetCode === code) ?? refuse(400, 'bad_reset_code');
    return signIn(Object.assign(account, { password, resetCode: undefined, tokens: new Set() }));
  },
};

export const accountEndpoints: Endpoints<MemberCall> = {
  'POST /auth/logout': ({ account, token }) => void account.tokens.delete(token),
  'GET /account': ({ account }) => userReply(account),
  'PATCH /account'({ account, body }) {
    Object.assign(account.user, profileSchema.parse(body));
    return userReply(account);
  },
  'POST /account/deletion'({ account }) {
    account.user.deletionRequestedAt = nowIso();
    return userReply(account);
  },
  'GET /vehicles': ({ account: { vehicles } }) => ({ vehicles }),
  'PUT /vehicles/:id'({ account, id, body }) {
    const fields = vehicleInputSchema.parse(body);
    const others = account.vehicles.filter((vehicle) => vehicle.id !== id);
    const twin = others.find(({ plate }) => plate === fields.plate);
    if (twin) account.vehicles = others;
    else if (others.length >= MAX_VEHICLES) refuse(409, 'too_many_vehicles');

    const held = twin ?? account.vehicles.find((vehicle) => vehicle.id === id);
    if (held) return { vehicle: Object.assign(held, fields) };
    const vehicle = { ...fields, id, ownerId: account.user.uid, createdAt: nowIso() };
    account.vehicles.push(vehicle);
    return { vehicle };
  },
  'DELETE /vehicles/:id'({ account, id }) {
    account.vehicles.splice(account.vehicles.indexOf(ownVehicle(account, id)), 1);
  },
};
