import { CodedError } from './errors';
import { MAX_GROUP_NAME_LENGTH } from './limits';
import { createRequiredTextSchema } from './text-schema';

export interface GroupValues {
	readonly name: string;
	readonly colour: string;
}

export interface EventGroup extends GroupValues {
	readonly id: string;
	readonly eventCount: number;
}

export class GroupError extends CodedError<'groupNameTaken'> {}

export const GROUP_SWATCHES = [
	{ name: 'Blue', colour: '#3B7BB0' },
	{ name: 'Raspberry', colour: '#C9566B' },
	{ name: 'Green', colour: '#56915C' },
	{ name: 'Amber', colour: '#D98E2B' },
	{ name: 'Violet', colour: '#8266C9' },
	{ name: 'Turquoise', colour: '#2A9D9F' },
	{ name: 'Red', colour: '#D64533' },
	{ name: 'Olive', colour: '#94992E' },
	{ name: 'Pink', colour: '#D96FB2' },
	{ name: 'Indigo', colour: '#5262D6' },
	{ name: 'Brown', colour: '#9A6B4A' },
	{ name: 'Slate', colour: '#64788C' },
] as const;

export const groupNameSchema = createRequiredTextSchema(MAX_GROUP_NAME_LENGTH);

/** Returns the key under which names are unique. Upper-casing first folds "ß" and final sigma. */
export function foldGroupName(name: string): string {
	return name.toUpperCase().toLowerCase().normalize('NFC');
}
