import { randomInt } from "node:crypto";

const ANIMALS =
  "airone camoscio cervo delfino falco gufo istrice lepre lince lontra marmotta picchio riccio rondine tasso volpe".split(
    " ",
  );

/** Generates a first nickname, such as `lontra_42`, that says nothing about the person. */
export function generateNickname() {
  return `${ANIMALS[randomInt(ANIMALS.length)]}_${randomInt(10, 10_000)}`;
}
