import * as domain from "@tamani/domain";
import { z } from "zod";
import { createFunctions } from "./createFunctions";

const functions = createFunctions({
  createCallable: (contract) => contract,
  createEndpoint: () => null,
  createJob: () => null,
});
const callables = Object.entries(functions).filter(([, contract]) => contract !== null);

function isBoundedText({ maxLength, pattern, enum: options, const: literal }) {
  const isFinitePattern = /^\^.*\$$/.test(pattern ?? "") && !/[*+]|,\}/.test(pattern);
  return maxLength !== undefined || isFinitePattern || Boolean(options ?? literal);
}

/** Returns the path of each value of a JSON Schema that can have any size. */
function findUnboundedPaths(schema, path) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap((option) => findUnboundedPaths(option, path));
  switch (schema.type) {
    case "object":
      if (schema.additionalProperties) return [path];
      return Object.entries(schema.properties).flatMap(([name, property]) =>
        findUnboundedPaths(property, `${path}.${name}`),
      );
    case "array":
      return schema.maxItems ? findUnboundedPaths(schema.items, `${path}[]`) : [path];
    case "string":
      return isBoundedText(schema) ? [] : [path];
    default:
      return ["integer", "number", "boolean", "null"].includes(schema.type) ? [] : [path];
  }
}

test("each contract is deployed under its own name", () => {
  const contracts = Object.entries(domain)
    .filter(([exportName]) => exportName.endsWith("Contract"))
    .map(([, contract]) => [contract.name, contract]);

  expect(Object.fromEntries(callables)).toEqual(Object.fromEntries(contracts));
});

test("each request is bounded in size, except the picture that uploadImage measures itself", () => {
  const unboundedPaths = callables.flatMap(([name, { request }]) =>
    findUnboundedPaths(z.toJSONSchema(request, { io: "input" }), name),
  );

  expect(unboundedPaths).toEqual(["uploadImage.base64"]);
});
