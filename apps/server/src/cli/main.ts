#!/usr/bin/env node
import { Command, Option } from "commander";
import { runDemo, runStandIn } from "./demo";
import { describeApi } from "./openapi";

const port = new Option("--port <number>", "the port to listen on").env("PORT").default(8080).argParser(Number);
const program = new Command("boat-rental").description("A Bordo, a marketplace for crewed boat trips");

program
    .command("demo")
    .description("run with demo data kept on disk and sandbox payments")
    .addOption(port)
    .action((options: { port: number }) => runDemo(options.port));

program
    .command("stand-in")
    .description("run in memory with demo data, no rate limits and control routes for tests")
    .addOption(port)
    .option("--database-url <url>", "use this PostgreSQL database in place of memory")
    .action((options: { port: number; databaseUrl?: string }) => runStandIn(options.port, options.databaseUrl));

program
    .command("openapi")
    .description("print the API's OpenAPI description")
    .action(async () => void process.stdout.write(await describeApi()));

await program.parseAsync();
