import { Router } from "express";

export const createUsersRouter = () => Router();
