import { Paper, Radio, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";

import { getFieldErrors } from "../../lib/errors";
import type { ImportChoices } from "../../lib/imports";

const QUESTIONS = [
  {
    optionName: "dateOrder",
    label: "Order of dates",
    answers: {
      day_first: "Day first: 01/02/27 is 1 February 2027",
      month_first: "Month first: 01/02/27 is 2 January 2027",
      year_first: "Year first: 27/01/02 is 2 January 2027",
    },
  },
  {
    optionName: "decimalSeparator",
    label: "Decimal separator",
    answers: { point: "Point, as in 1,234.50", comma: "Comma, as in 1.234,50" },
  },
  {
    optionName: "utcMidnight",
    label: "Dates or times",
    answers: {
      date: "Dates: cover the whole first and last day",
      time: "Exact times: start and end at midnight UTC",
    },
  },
  {
    optionName: "coordinateOrder",
    label: "Order of coordinates",
    answers: {
      latitude_first: "Latitude first: swap them",
      longitude_first: "Longitude first: the file is right",
    },
  },
] as const;

export function isNotationQuestion(error: Error | null): boolean {
  return QUESTIONS.some(({ optionName }) => optionName in getFieldErrors(error));
}

interface NotationQuestionsProps {
  error: Error | null;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** Shows each question that the server asks in `error`, or that has been answered. */
export function NotationQuestions({ error, choices, onChange }: NotationQuestionsProps): ReactNode {
  const serverQuestions = getFieldErrors(error);
  const questions = QUESTIONS.filter(
    ({ optionName }) => serverQuestions[optionName] ?? choices[optionName],
  );

  return questions.map(({ optionName, label, answers }) => (
    <Paper key={optionName} role="alert" p="md" bd="1px solid var(--warning)">
      <Radio.Group
        size="md"
        label={label}
        description={serverQuestions[optionName]}
        value={choices[optionName] ?? null}
        onChange={(answer) => onChange({ [optionName]: answer })}
      >
        <SimpleGrid mt="sm" cols={{ base: 1, sm: 2 }}>
          {Object.entries(answers).map(([value, text]) => (
            <Radio key={value} size="md" value={value} label={text} />
          ))}
        </SimpleGrid>
      </Radio.Group>
    </Paper>
  ));
}
