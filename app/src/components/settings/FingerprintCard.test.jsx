import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { generateKeyPair } from '@fiveline/client/crypto/keyPair.js';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ServicesContext } from '../../context/ServicesContext';
import FingerprintCard from '../keys/FingerprintCard';

test.each([
  [320, 1, [4, 4]],
  [390, 1.2, [4, 4]],
  [320, 1.2, [2, 2, 2, 2]],
  [390, 2, [2, 2, 2, 2]],
])(
  'at width %d and fontScale %d, the lines hold %j groups',
  async (width, fontScale, expectedCounts) => {
    const sodium = await loadSodium();
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 2, fontScale });

    render(
      <ServicesContext value={{ sodium }}>
        <FingerprintCard label="Your fingerprint" publicKey={generateKeyPair(sodium).publicKey} />
      </ServicesContext>,
    );

    const [, { children: lines }] = screen.toJSON().children;
    expect(lines.map(({ children: groups }) => groups.length)).toEqual(expectedCounts);
  },
);
