import { createCompetitionFunctions } from "./functions";

test("at most four vote exports share an instance", () => {
  const triggers = {
    createJob: jest.fn(),
    createCallable: (_contract, _handler, options) => options,
  };
  expect(createCompetitionFunctions(triggers).exportVotes).toEqual({ concurrency: 4 });
});
