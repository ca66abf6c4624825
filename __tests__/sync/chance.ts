import { OFFLINE, Refusal } from '../../model/Refusal';

export function diceOf(seed) {
  let state = seed;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  [1, 2, 3].forEach(roll);
  return {
    chance: odds => roll() < odds,
    pick: items => items[Math.floor(roll() * items.length)],
  };
}

/** Requests are slow, outlast their time-out, never arrive, or arrive and lose their reply. */
export function unreliable(backend, story) {
  const { dice, world, inFlight } = story;
  async function carry(request) {
    const fate = story.calm
      ? 'fine'
      : dice.pick(['lost', 'unanswered', ...Array(10).fill('fine')]);
    await world.travel(
      !story.calm && dice.chance(0.02) ? 60_000 : dice.pick([0, 0, 0, 40, 900]),
    );
    const reply = fate === 'lost' || (await request());
    await world.travel(dice.pick([0, 0, 0, 400]));
    if (fate !== 'fine') {
      throw new Refusal(OFFLINE);
    }
    return reply;
  }
  const wrap = part =>
    typeof part === 'function'
      ? (...input) => inFlight[inFlight.push(carry(() => part(...input))) - 1]
      : Object.fromEntries(
          Object.entries(part).map(([name, inner]) => [name, wrap(inner)]),
        );
  return wrap(backend);
}
