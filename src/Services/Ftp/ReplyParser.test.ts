import { ReplyParser } from "./ReplyParser";

const STREAM = "211-Features\n SIZE\n213 inner\r\n\r\n211 End\r\n150 Opening\r\n226\r\n";

it("gives the same replies wherever the stream is split", () => {
  for (let splitIndex = 0; splitIndex <= STREAM.length; splitIndex++) {
    const parser = new ReplyParser();
    const replies = [STREAM.slice(0, splitIndex), STREAM.slice(splitIndex)].flatMap((text) => parser.parse(text));
    expect(replies).toEqual([
      { code: 211, text: "End" },
      { code: 150, text: "Opening" },
      { code: 226, text: "" },
    ]);
  }
});
