import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const PRESENT_AND_VERIFIED = 0x05;
const HAS_KEY = 0x40;

const digest = (data) => createHash("sha256").update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString("base64url");
const cbor = (entries) => isoCBOR.encode(new Map(entries));

/** One P-256 passkey, which answers the server's options as a browser at `origin` would. */
export function softPasskey(origin, rawId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = encoded(rawId);
  const clientData = (type, { challenge }) => Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, flags) => Buffer.concat([digest(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  function credential(parts) {
    const response = Object.fromEntries(Object.entries(parts).map(([name, bytes]) => [name, encoded(bytes)]));
    return { id, rawId: id, type: "public-key", clientExtensionResults: {}, response };
  }

  return {
    id,

    create(options) {
      const { x, y } = publicKey.export({ format: "jwk" });
      const point = [x, y].map((text) => new Uint8Array(Buffer.from(text, "base64url")));
      // COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
      const values = [2, -7, 1, ...point];
      const key = cbor([1, 3, -1, -2, -3].map((label, index) => [label, values[index]]));
      const model = Buffer.alloc(16);
      const idLength = Buffer.from([rawId.length >> 8, rawId.length & 0xff]);
      const data = Buffer.concat([header(options.rp.id, PRESENT_AND_VERIFIED | HAS_KEY), model, idLength, rawId, key]);
      return credential({
        clientDataJSON: clientData("webauthn.create", options),
        attestationObject: cbor(Object.entries({ fmt: "none", attStmt: new Map(), authData: new Uint8Array(data) })),
      });
    },

    get(options) {
      const clientDataJSON = clientData("webauthn.get", options);
      const authenticatorData = header(options.rpId, PRESENT_AND_VERIFIED);
      const signature = sign("sha256", Buffer.concat([authenticatorData, digest(clientDataJSON)]), privateKey);
      return credential({ clientDataJSON, authenticatorData, signature });
    },
  };
}

export async function addPasskey(member, passkey) {
  const { options } = await member.ok("POST", "/passkeys/options");
  await member.ok("POST", "/passkeys", { credential: passkey.create(options) });
  return passkey;
}
