import { beforeEach, expect, it } from 'vitest';
import { testApiContract } from '../../../../app/__integration__/apiContract';
import { startTestServer } from '../../testing/testServer';
import { zonedMap } from '../../testing/zonedMap';

const { pack, at } = zonedMap();
const trip = `from=${at('a').lat},${at('a').lng}&to=${at('e').lat},${at('e').lng}`;

testApiContract({ beforeEach, it, expect }, () => startTestServer({ demo: true, pack }), trip);
