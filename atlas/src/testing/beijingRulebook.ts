import { readRulebook, type Rulebook } from '@bjnav/core/rules';
import shippedRules from '../../../rules/beijing.json';

export const beijingRulebook: Rulebook = readRulebook(shippedRules);
