import AsyncStorage from "@react-native-async-storage/async-storage";
import { saveEventDraftContract } from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { fillField, renderNewEditor, renderStoredEditor } from "@test/app/eventEditor";
import { pressButton } from "@test/app/press";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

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

describe("after the system terminates the app", () => {
  async function typeTitleAndLeaveApp() {
    AppState.addEventListener.mockClear();
    await fillField("Title", "Zouglou Live");
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")),
    );
  }

  /** A terminated app runs no cleanup, so whatever unmounting removes is put back. */
  async function terminateApp() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await screen.unmountAsync();
    await AsyncStorage.multiSet(entries);
  }

  test.each([
    ["a new event", renderNewEditor],
    ["a stored event", renderStoredEditor],
  ])("%s gets its unsaved text back", async (_name, renderEditor) => {
    await renderEditor();
    await typeTitleAndLeaveApp();
    await terminateApp();

    await renderEditor();

    expect(screen.getByText(/We recovered your latest changes/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Zouglou Live");
  });

  test("leaving with restored text asks first", async () => {
    await renderStoredEditor();
    await typeTitleAndLeaveApp();
    await terminateApp();
    const navigation = await renderStoredEditor();

    await act(async () => navigation.goBack());

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("text that was discarded does not come back", async () => {
    const navigation = await renderStoredEditor({ title: "Nuit du Zouglou" });
    await typeTitleAndLeaveApp();
    await act(async () => navigation.goBack());
    await pressButton("Leave without saving");
    await terminateApp();

    await renderStoredEditor({ title: "Nuit du Zouglou" });

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Nuit du Zouglou");
  });

  test("text that was saved as a draft does not fill the next new event", async () => {
    await renderNewEditor();
    await typeTitleAndLeaveApp();
    await pressButton("Save draft");
    await screen.findByText("Draft saved");
    await terminateApp();

    await renderNewEditor();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });
});
