import { create, fromBinary, type MessageInitShape, toBinary } from "@bufbuild/protobuf";
import {
  AttributeProto_AttributeType as Attribute,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  TensorProto_DataType,
} from "onnx-buf";

type Step = MessageInitShape<typeof NodeProtoSchema>;

/** ONNX's default, which batch normalisation adds to each variance. */
const EPSILON = 1e-5;

/** x · clip(x + 3, 0, 6) / 6 */
function hardSwish([x = ""]: string[], output: string[]): Step[] {
  const gate = `${output}/gate`;
  const attribute = [{ name: "alpha", type: Attribute.FLOAT, f: 1 / 6 }];
  return [
    { opType: "HardSigmoid", input: [x], output: [gate], attribute },
    { opType: "Mul", input: [x, gate], output },
  ];
}

/** factor · x + offset, with one factor and one offset for all channels. */
function rescaling(
  [factor = "", x = "", , offset = ""]: string[],
  output: string[],
  channels: number,
): Step[] {
  const named = (part: string): string => `${output}/${part}`;
  const filled = (part: string, value: number): Step => {
    const floatData = Array(channels).fill(value);
    const t = { dims: [BigInt(channels)], dataType: TensorProto_DataType.FLOAT, floatData };
    const attribute = [{ name: "value", type: Attribute.TENSOR, t }];
    return { opType: "Constant", output: [named(part)], attribute };
  };
  const byChannel = ["factors", "offsets", "zeros", "variances"].map(named);
  return [
    filled("zeros", 0),
    filled("variances", 1 - EPSILON),
    { opType: "Add", input: [named("zeros"), factor], output: [named("factors")] },
    { opType: "Add", input: [named("zeros"), offset], output: [named("offsets")] },
    { opType: "BatchNormalization", input: [x, ...byChannel], output },
  ];
}

/**
 * PP-OCRv4's files spell two formulas out in small steps, which take longer than all their
 * convolutions. This writes the same sums as operators that ONNX Runtime merges with those.
 */
export function streamline(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  if (!model.graph) throw new Error("The model has no graph.");
  const isConstant = ({ opType }: NodeProto): boolean => opType === "Constant";
  const constants = model.graph.node.filter(isConstant);
  const shapes = new Map(
    constants.map(({ output, attribute }) => [output[0], attribute[0]?.t?.dims]),
  );
  const lengthOf = (name?: string): number => Number(shapes.get(name)?.[0]);

  const waiting = model.graph.node.filter((step) => !isConstant(step));
  const startsWith = (...kinds: string[]): boolean =>
    kinds.every((kind, at) => waiting[at]?.opType === kind);
  const take = (count: number): [inputs: string[], output: string[]] => {
    const taken = waiting.splice(0, count);
    return [taken.flatMap(({ input }) => input), taken.at(-1)?.output ?? []];
  };

  const steps: Step[] = [];
  let channels = 0;
  for (let [next] = waiting; next; [next] = waiting) {
    if (startsWith("Conv")) channels = lengthOf(next.input[1]);
    if (startsWith("Add", "Clip", "Mul", "Div")) steps.push(...hardSwish(...take(4)));
    else if (startsWith("Mul", "Add") && lengthOf(next.input[0]) === 1)
      steps.push(...rescaling(...take(2), channels));
    else steps.push(...waiting.splice(0, 1));
  }
  const inUse = new Set(steps.flatMap(({ input }) => input));
  model.graph.node = [
    ...constants.filter(({ output }) => inUse.has(output[0])),
    ...steps.map((step) => create(NodeProtoSchema, step)),
  ];
  return toBinary(ModelProtoSchema, model);
}
