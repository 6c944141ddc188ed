import { saveEventDraftContract } from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { fillField, pressButton, renderStoredEditor } from "@test/app/eventEditor";
import { act, screen } from "@testing-library/react-native";

let saveDraft;

beforeEach(() => {
  saveDraft = mockFunction(saveEventDraftContract, () => ({}));
});

describe("going back", () => {
  test("with changes asks first, and can stay", async () => {
    const navigation = await renderStoredEditor();
    await fillField("Title", "Zouglou Live");

    await act(async () => navigation.goBack());
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Zouglou Live");
  });

  test("with changes leaves once they are discarded", async () => {
    const navigation = await renderStoredEditor();
    await fillField("Title", "Zouglou Live");

    await act(async () => navigation.goBack());
    await pressButton("Leave without saving");

    expect(navigation.getCurrentRoute().name).toBe("Dashboard");
  });

  test("after saving asks nothing", async () => {
    const navigation = await renderStoredEditor();
    await fillField("Title", "Zouglou Live");
    await pressButton("Save draft");
    await screen.findByText("Draft saved");

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe("Dashboard");
  });

  test("asks about text that was typed while the draft was being saved", async () => {
    let finishSave;
    saveDraft.mockReturnValueOnce(new Promise((resolve) => (finishSave = resolve)));
    const navigation = await renderStoredEditor();
    await pressButton("Save draft");
    await fillField("Ticket name", "Fosse");
    await act(async () => finishSave({}));
    await screen.findByText("Draft saved");

    await act(async () => navigation.goBack());

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});
