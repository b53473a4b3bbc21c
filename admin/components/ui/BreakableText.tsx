import { Fragment, type ReactNode } from "react";

/** Lets a URL or an email address in `text` wrap after "/" or "@" instead of inside a word. */
export function BreakableText({ text }: { text: string }): ReactNode {
  return text.split(/(?<=[/@])/).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {segment}
    </Fragment>
  ));
}
