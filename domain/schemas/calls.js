import { getVerseKeyOfWord, isWordKey } from '../verseKeys.js';
import {
  createIdField,
  createIntegerField,
  createVerseKeyField,
  createWordKeyField,
} from './fields.js';
import { teachingBoardSchema } from './teachingBoard.js';
import { boolean, object, string } from './yup.js';

const MAX_TOKEN_LENGTH = 1000;
const MAX_SDP_LENGTH = 30_000;
const MAX_CANDIDATE_LENGTH = 1000;
const MAX_MEDIA_ID_LENGTH = 32;
const MAX_MEDIA_INDEX = 7;

const optionalWordKeyField = createWordKeyField().nullable().default(null);

export const statusSchema = object({
  // Changes whenever the sender needs a new peer connection.
  connectionId: createIdField().required(),
  isMicrophoneOn: boolean().required(),
  // "paused" means that the app is in the background, and "suspended" that the network is poor.
  video: string().oneOf(['on', 'off', 'paused', 'suspended']).required(),
  isFollowing: boolean().required(),
  isMediaConnected: boolean().required(),
});

export const handshakeSchema = object({
  token: string().max(MAX_TOKEN_LENGTH).required(),
  // Identifies one join from one phone, across its reconnections.
  clientId: createIdField().required(),
  isReconnection: boolean().default(false),
  status: statusSchema,
});

export const signalSchema = object({
  senderId: createIdField().required(),
  targetId: createIdField().required(),
  offerIndex: createIntegerField(0, Number.MAX_SAFE_INTEGER),
  description: object({
    type: string().oneOf(['offer', 'answer']).required(),
    sdp: string().max(MAX_SDP_LENGTH).required(),
  }).default(undefined),
  candidate: object({
    candidate: string().max(MAX_CANDIDATE_LENGTH).defined(),
    sdpMid: string().max(MAX_MEDIA_ID_LENGTH).nullable(),
    sdpMLineIndex: createIntegerField(0, MAX_MEDIA_INDEX).nullable(),
  }).default(undefined),
});

export const pointerSchema = object({
  verseKey: createVerseKeyField().required(),
  wordKey: optionalWordKeyField.test({
    name: 'inside_verse',
    message: { code: 'invalid_word' },
    test: (wordKey, { parent }) =>
      !isWordKey(wordKey) || getVerseKeyOfWord(wordKey) === parent.verseKey,
  }),
});

export const concealmentSchema = object({
  isHidden: boolean().required(),
  firstRevealedKey: optionalWordKeyField,
  lastRevealedKey: optionalWordKeyField,
});

// A null `content` returns both screens to the mushaf.
export const boardSchema = object({ content: teachingBoardSchema.nullable().default(null) });

// A null `target` stops the clip.
export const clipSchema = object({ target: pointerSchema.nullable().default(null) });

export const endResponseSchema = object({ isAgreed: boolean().required() });
