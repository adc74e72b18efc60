import { createFakeApi } from '@/testing/fakeApi';
import { testApiContract } from './apiContract';

testApiContract({ beforeEach, it, expect }, async () => createFakeApi(), 'from=39.9,116.4&to=39.91,116.41');
