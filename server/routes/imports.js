import { Router } from "express";

export const createImportsRouter = () => Router();
