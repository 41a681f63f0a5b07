import libsodium from 'libsodium-wrappers';

import {createFakeSodium} from '../fakes/sodium';

export const loadSodium = () => createFakeSodium(libsodium);
