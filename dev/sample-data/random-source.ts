import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface RandomSource {
	/** Both bounds are included. */
	readonly getInteger: (minimum: number, maximum: number) => number;
	readonly getBoolean: (probability: number) => boolean;
	readonly pickItem: <Item>(items: readonly Item[]) => Item;
	readonly generateUuid: () => string;
}

export function createRandomSource(seed: number): RandomSource {
	const generator = mersenne(seed);
	const getInteger = (minimum: number, maximum: number): number =>
		uniformInt(generator, minimum, maximum);
	return {
		getInteger,
		getBoolean: (probability) => getInteger(0, 9999) < probability * 10_000,
		pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
		generateUuid: () =>
			'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
				getInteger(0, 15).toString(16),
			),
	};
}
