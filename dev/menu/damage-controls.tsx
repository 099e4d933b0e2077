import { type ReactNode, useState } from 'react';

import { relaunchWithDamage } from '../stand-ins/simulated-damage';

export function DamageControls(): ReactNode {
  const [pageText, setPageText] = useState('4');
  const pageNumber = Number(pageText);

  return (
    <>
      <label>
        Database page
        <input
          type="number"
          min={1}
          value={pageText}
          onChange={(event) => setPageText(event.target.value)}
          style={{ width: 80 }}
        />
      </label>
      <button
        disabled={!Number.isInteger(pageNumber) || pageNumber < 1}
        onClick={() => relaunchWithDamage({ kind: 'zeroPage', pageNumber })}
      >
        Zero the page and relaunch
      </button>
      <button onClick={() => relaunchWithDamage({ kind: 'emptyFile' })}>Empty the database and relaunch</button>
    </>
  );
}
