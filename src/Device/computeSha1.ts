import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export async function computeSha1(content: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA1, content as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
