import { Router } from "express";

export const createExportsRouter = () => Router();
